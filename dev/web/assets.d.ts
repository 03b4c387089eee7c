// On the web, Metro resolves an imported asset that is not an image to its URL.
declare module '*.wasm' {
  const url: string;
  export default url;
}
