import Notice from "./Notice";

/**
 * Shows each of `errors` that is set. A repeat is dropped, because a refused save can give the same
 * message as its form.
 */
export default function Errors({ errors }) {
  return [...new Set(errors)].filter(Boolean).map((text) => <Notice key={text} text={text} />);
}
