/** The keys of an English dictionary with any text, so a missing Spanish key fails compilation. */
export type Translation<Dictionary> = {
  [Key in keyof Dictionary]: Dictionary[Key] extends string ? string : Translation<Dictionary[Key]>;
};
