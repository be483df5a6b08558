/** The package declares types for its barrel module only. */
declare module 'iconsax-react-nativejs/dist/esm/*' {
  const icon: import('iconsax-react-nativejs').Icon;
  export default icon;
}
