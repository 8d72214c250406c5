const OPENS_AFTER = /[\s([—–‘“"]/;
const ELISION = /^(tis|twas|twill|twould|em|un)\b/i;

/** Turns typewriter quotes into printer's quotes. `before` is the character that precedes the text, if any. */
export function curlQuotes(text: string, before = ' '): string {
  return text.replace(/['"]/g, (quote, at: number) => {
    const after = text.slice(at + 1);
    const previous = text[at - 1] ?? before;
    const breaksOff = /[—–]/.test(previous) && !/^\p{L}/u.test(after);
    const opens = OPENS_AFTER.test(previous) && !breaksOff;
    if (quote === '"') return opens || (previous === "'" && /^\p{L}/u.test(after)) ? '“' : '”';
    const closesNested = previous === '"' && !/^\p{L}/u.test(after);
    return opens && !closesNested && !ELISION.test(after) ? '‘' : '’';
  });
}
