import { useEffect } from "react";
import { announce } from "../../api/screenReader";

/** Has a screen reader say `text`, if there is any, and again whenever it changes. */
export default function useAnnouncement(text) {
  useEffect(() => {
    if (text) announce(text);
  }, [text]);
}
