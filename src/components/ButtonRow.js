import { Children, cloneElement } from "react";
import { StyleSheet } from "react-native";
import Row from "./Row";

/** Buttons that share a line's width, or take a line each when their text is large. */
export default function ButtonRow({ children }) {
  return (
    <Row style={styles.row}>
      {Children.toArray(children).map((button) => cloneElement(button, { style: styles.button }))}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { rowGap: 8 },
  button: { flexGrow: 1 },
});
