import { LINES } from "../storage/records";

export const toneOf = (ringtones, line) =>
  ringtones.find((tone) => tone.line === line && tone.toneUri !== null) ?? null;

/** Tells one choice of a tone from the next. */
const choiceOf = (tone) => tone.chosenAt ?? 0;

const isOnLine = ({ isWorkLine }, line) => isWorkLine === (line === "work");

/** The calls that came after their line's tone was chosen. */
export const sinceToneChosen = (calls, ringtones) =>
  calls.filter((call) =>
    ringtones.some((tone) => isOnLine(call, tone.line) && call.at >= choiceOf(tone)),
  );

/**
 * `unheard` maps each line whose last call did not play its tone to that choice of tone. Returns it
 * brought up to date with `calls`, which are newest first.
 */
export function tallyUnheardTones(unheard, calls, ringtones) {
  const entries = LINES.map((line) => {
    const last = calls.find(
      (call) => isOnLine(call, line) && ["played", "notHeard"].includes(call.tone),
    );
    if (!last) return [line, unheard[line]];
    const chosen = toneOf(ringtones, line);
    return [line, chosen && last.tone === "notHeard" ? choiceOf(chosen) : undefined];
  });
  return Object.fromEntries(entries.filter(([, choice]) => choice !== undefined));
}

/** Saving a tone again is a new choice, and so ends this. */
export const wentUnheard = (tone, recentCalls) =>
  recentCalls?.unheardTones?.[tone.line] === choiceOf(tone);
