import Notice from "./Notice";

/** Each of `errors` that is set, once: a refused save can say just what its form already does. */
export default function Errors({ errors }) {
  return [...new Set(errors)].filter(Boolean).map((text) => <Notice key={text} text={text} />);
}
