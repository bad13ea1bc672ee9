import { tokenize } from 'linkifyjs';

export interface TextSpan {
  text: string;
  /** Present for a web or mail address. */
  url?: string;
}

const OPENABLE_URL = /^(https?|mailto):/i;

/** Splits `text` into plain spans and links. The spans concatenate to `text`. */
export function splitLinks(text: string): TextSpan[] {
  return tokenize(text).map((token) => {
    const url = token.toHref('https');
    return token.isLink && OPENABLE_URL.test(url) ? { text: token.toString(), url } : { text: token.toString() };
  });
}
