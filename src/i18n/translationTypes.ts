/** The keys of an English section, each with any text. A missing or extra key fails to compile. */
export type Translated<Section> = {
  [Key in keyof Section]: Section[Key] extends string ? string : Translated<Section[Key]>;
};
