import { PagesView } from "@/viewing/PagesView";

export const PdfView = ({ path }: { path: string }) => (
  <PagesView path={path} />
);
