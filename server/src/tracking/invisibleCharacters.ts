/** Zero-width characters, bidirectional marks and variation selectors, which copying from an email or a contact adds. */
export const INVISIBLE_CHARACTER_PATTERN = /\p{Default_Ignorable_Code_Point}/gu;
