import type { NativeStackScreenProps } from "@react-navigation/native-stack";

/** No route has parameters: Processing and Result show the scan that the scan store holds. */
export type RootStackParamList = {
  Scanner: undefined;
  Processing: undefined;
  Result: undefined;
  Library: undefined;
  Settings: undefined;
};

export type ScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;
