/** An error whose message is written for the owner, and is shown as it stands. */
export class OwnerMessage extends Error {
  name = "OwnerMessage";
}

/** Throws `problem` as a message for the owner, if there is one. */
export function refuseIf(problem) {
  if (problem) throw new OwnerMessage(problem);
}
