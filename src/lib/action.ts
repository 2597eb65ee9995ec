/** A button that a banner, toast or empty state offers. */
export interface Action {
  label: string;
  onPress: () => void;
}
