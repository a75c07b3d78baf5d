export interface PrintablePage {
  /** The file's name, without its extension. */
  name: string;
  html: string;
  /** In points. */
  margin: number;
}
