import { ErrorState } from "@/common/components/ErrorState";
import { Spinner } from "@/common/components/Spinner";

/** Stands in for a file that is still opening, or that could not be opened. */
export const Pending = ({ error }: { error: unknown }) =>
  error ? <ErrorState error={error} /> : <Spinner />;
