declare module '*.png' {
  const asset: number;
  export default asset;
}

declare module '*.ttf' {
  const asset: number;
  export default asset;
}

declare namespace NodeJS {
  interface ProcessEnv {
    EXPO_PUBLIC_API_URL?: string;
    EXPO_PUBLIC_API_PORT?: string;
    EXPO_PUBLIC_OPERATOR_NAME?: string;
    EXPO_PUBLIC_OPERATOR_CONTACT?: string;
  }
}
