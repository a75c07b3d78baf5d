declare module '@tesseract.js-data/eng' {
  const language: { langPath: string };
  export default language;
}
