package harness;

import java.net.URLDecoder;
import java.nio.charset.StandardCharsets;
import java.util.Collection;
import java.util.HashMap;
import java.util.Map;
import java.util.stream.Collectors;

/** Requests arrive as query strings and replies leave as JSON, one a line. */
final class Wire {

  static Map<String, String> parse(String query) {
    Map<String, String> values = new HashMap<>();
    for (String pair : query.split("&")) {
      String[] parts = pair.split("=", -1);
      values.put(
        URLDecoder.decode(parts[0], StandardCharsets.UTF_8),
        URLDecoder.decode(parts[1], StandardCharsets.UTF_8)
      );
    }
    return values;
  }

  /** Takes only the types that Expo can hand to JavaScript. */
  static String json(Object value) {
    if (value == null || value instanceof Number || value instanceof Boolean) return String.valueOf(
      value
    );
    if (value instanceof Collection<?> list) {
      return list
        .stream()
        .map(Wire::json)
        .collect(Collectors.joining(",", "[", "]"));
    }
    if (value instanceof Map<?, ?> map) {
      return map
        .entrySet()
        .stream()
        .map(entry -> json(entry.getKey()) + ":" + json(entry.getValue()))
        .collect(Collectors.joining(",", "{", "}"));
    }
    StringBuilder text = new StringBuilder("\"");
    for (char c : ((String) value).toCharArray()) {
      if (c >= ' ' && c <= '~' && c != '"' && c != '\\') text.append(c);
      else text.append("\\u").append(Integer.toHexString(c | 0x10000).substring(1));
    }
    return text.append('"').toString();
  }
}
