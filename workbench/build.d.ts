export const buildWorkbench: (options: {
  outdir: string;
  page: string;
  shouldWatch: boolean;
}) => Promise<void>;
