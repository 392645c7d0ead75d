import App from "../App";
import Preview from "./mock/preview/Preview";

export default function Root() {
  return (
    <Preview>
      <App />
    </Preview>
  );
}
