/** Formats an E.164 US or Canadian number: `+16045550142` gives `(604) 555-0142`. */
export function formatPhone(phone: string): string {
  return phone.replace(/^\+1(\d{3})(\d{3})(\d{4})$/, '($1) $2-$3');
}
