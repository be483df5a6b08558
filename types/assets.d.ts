declare module '*.css';

declare module '*.jpg' {
  const source: import('react-native').ImageRequireSource;
  export default source;
}

declare module '*.png' {
  const source: import('react-native').ImageRequireSource;
  export default source;
}

/** Only the preview imports a font file. The native projects link the fonts. */
declare module '*.ttf' {
  const url: string;
  export default url;
}
