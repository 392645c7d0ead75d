/** An error whose message is written for the owner, and is shown as it stands. */
export class OwnerMessage extends Error {
  name = "OwnerMessage";
}
