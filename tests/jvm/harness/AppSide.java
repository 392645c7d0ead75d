package harness;

import android.app.Activity;
import android.content.Intent;
import android.media.RingtoneManager;
import android.net.Uri;
import app.workline.screening.ChangeWatcher;
import app.workline.screening.PhoneBridge;
import app.workline.screening.SystemScreens;
import fake.World;
import java.lang.reflect.Method;
import java.util.ArrayList;
import java.util.Arrays;
import java.util.HashMap;
import java.util.List;
import java.util.Map;

/** Plays Expo: calls the Java layer as the Kotlin module does. */
final class AppSide {

  final Activity activity = new Activity();
  final PhoneBridge bridge = new PhoneBridge(activity);
  int changes;
  final ChangeWatcher watcher = new ChangeWatcher(() -> changes++);
  private final SystemScreens screens = new SystemScreens();

  /** The request holds the arguments as `args.0`, `args.1`, and a map as `args.0.name`. */
  Object invoke(Map<String, String> request) throws ReflectiveOperationException {
    Method method = Arrays.stream(PhoneBridge.class.getMethods())
      .filter(candidate -> candidate.getName().equals(request.get("name")))
      .findFirst()
      .orElseThrow();
    Class<?>[] types = method.getParameterTypes();
    Object[] args = new Object[types.length];
    for (int at = 0; at < args.length; at++) {
      String key = "args." + at;
      if (types[at] == Map.class) args[at] = under(request, key + ".");
      else args[at] =
        types[at] == double.class ? Double.valueOf(request.get(key)) : request.get(key);
    }
    return method.invoke(bridge, args);
  }

  static Map<String, String> under(Map<String, String> request, String prefix) {
    Map<String, String> values = new HashMap<>();
    request.forEach((key, value) -> {
      if (key.startsWith(prefix)) values.put(key.substring(prefix.length()), value);
    });
    return values;
  }

  /** Opens a system screen, comes back from it, and reports what was started and resolved. */
  Object visit(Map<String, String> request) {
    List<Object> resolved = new ArrayList<>();
    World.started.clear();
    switch (request.get("name")) {
      case "role" -> screens.requestScreeningRole(activity, resolved::add);
      case "tone" -> screens.pickRingtone(activity, request.get("current"), resolved::add);
      default -> screens.openSystemScreen(activity, request.get("name"));
    }
    Intent data = null;
    if (request.containsKey("picked")) {
      data = new Intent("result").putExtra(
        RingtoneManager.EXTRA_RINGTONE_PICKED_URI,
        Uri.parse(request.get("picked"))
      );
    }
    screens.onActivityResult(
      activity,
      activity.fakeRequest,
      data == null ? Activity.RESULT_CANCELED : Activity.RESULT_OK,
      data
    );
    return Map.of(
      "resolved",
      resolved,
      "started",
      World.started.stream().map(AppSide::describe).toList()
    );
  }

  private static Object describe(Intent intent) {
    Map<String, Object> described = new HashMap<>(Map.of("action", intent.getAction()));
    intent.fakeExtras.forEach((name, value) -> described.put(name, value.toString()));
    return described;
  }

  /** Publishes two copies in turn until the process is killed. */
  void rewriteForever(Map<String, String> request) {
    Thread writer = new Thread(() -> {
      try {
        while (true) {
          bridge.publishCopy(under(request, "first."));
          bridge.publishCopy(under(request, "second."));
          World.calls.clear();
        }
      } catch (java.io.IOException fault) {
        throw new IllegalStateException(fault);
      }
    });
    writer.setDaemon(true);
    writer.start();
  }
}
