/**
 * For Braille and English text, which never mirror with the interface. It is a plain object because
 * react-native-web's `StyleSheet.create` rejects `direction`.
 */
export const LEFT_TO_RIGHT = { direction: "ltr" } as const;
