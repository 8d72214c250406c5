declare module '*.png' {
  const image: number;
  export default image;
}

declare module '*.wav' {
  const sound: number;
  export default sound;
}
