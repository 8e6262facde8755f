// How a word of a name sounds, whichever of Latin and Devanagari it was typed in.

/** Reads "क=k ख=kh …". */
const tableOf = (pairs: string): Map<string, string> =>
  new Map(pairs.split(/\s+/).map((pair) => pair.split("=") as [string, string]));

const CONSONANTS = tableOf(`क=k ख=kh ग=g घ=gh ङ=n च=ch छ=chh ज=j झ=jh ञ=n ट=t ठ=th ड=d ढ=dh ण=n
  त=t थ=th द=d ध=dh न=n प=p फ=ph ब=b भ=bh म=m य=y र=r ल=l ळ=l व=v श=sh ष=sh स=s ह=h`);
/** Each takes the place of the "a" that a consonant carries. */
const VOWEL_SIGNS = tableOf("ा=a ि=i ी=i ु=u ू=u ृ=ri ॅ=e ॆ=e े=e ै=ai ॉ=o ॊ=o ो=o ौ=au ्=");
const OTHER_LETTERS = tableOf("अ=a आ=a इ=i ई=i उ=u ऊ=u ऋ=ri ऍ=e ए=e ऐ=ai ऑ=o ओ=o औ=au ं=n ँ=n ः=");

function inLatin(word: string): string {
  let latin = "";
  let carried = "";
  for (const letter of word.replaceAll("ज्ञ", "ग्य")) {
    const consonant = CONSONANTS.get(letter);
    latin += VOWEL_SIGNS.get(letter) ?? carried + (consonant ?? OTHER_LETTERS.get(letter) ?? letter);
    carried = consonant ? "a" : "";
  }
  return latin + carried;
}

type Rules = readonly (readonly [pattern: RegExp, replacement: string])[];

const applied = (rules: Rules, word: string): string =>
  rules.reduce((text, [pattern, replacement]) => text.replace(pattern, replacement), word);

const DOUBLED = [/([a-z])\1+/g, "$1"] as const;

const SOUND_RULES: Rules = [
  [/^(?:md|mohd|mo)$/, "mohammad"],
  [/x/g, "ks"],
  [/c(?=[eiy])/g, "s"],
  [/que$|q|c(?![ch])|ch(?=ris)/g, "k"],
  [/d?[jz]/g, "j"],
  [/f/g, "p"],
  [/([ou])[vw](?=a)/g, "$1"], // Barua, बरुवा
  [/[vw]/g, "b"], // Vinay, Binay
  [/([bcdgjkprst])h+/g, "$1"],
  [/m(?=[bp])/g, "n"], // Champa, चंपा
  [/[ey]/g, "i"],
  [/o/g, "u"],
  DOUBLED,
  // Whether an "a" is written is anyone's guess: Kamla, Kamala, कमला.
  [/(?!^)a/g, ""],
];

/** Keeps the vowels that spellings agree on, so Mina sounds like Meena and मीना, and unlike Mona. */
export function soundOf(word: string): string {
  return applied(SOUND_RULES, /[ऀ-ॿ]/.test(word) ? inLatin(word) : word);
}

const BLURRED: Rules = [
  [/n[gh]$|hn$/, "n"], // Singh, सिंह
  [/c/g, "s"],
  [/^[aiu]+/, "a"],
  [/u|(?!^)h$/g, ""],
  DOUBLED,
];
const BARE: Rules = [[/i/g, ""], DOUBLED];
const LOOSE: Rules = [[/d/g, "t"], [/g/g, "k"], [/j/g, "s"], [/(?!^)m/g, "n"], DOUBLED];

/**
 * A sound with less detail, for spellings that disagree on more: Verma and वर्मा, Karthigeyan and कार्तिकेयन.
 * The longer the word, the more it can lose and still stand apart from other names. In capitals, so that
 * an outline is never taken for a sound.
 */
export function outlineOf(sound: string): string {
  const blurred = applied(BLURRED, sound);
  const bare = applied(BARE, blurred);
  const outline = bare.length <= 2 ? blurred : bare.length === 3 ? bare : applied(LOOSE, bare);
  return outline.toUpperCase();
}
