/** The build puts a picture's bytes into the bundle. */
declare module "*.png" {
  const bytes: Uint8Array;
  export default bytes;
}

declare module "*.html" {
  const text: string;
  export default text;
}
