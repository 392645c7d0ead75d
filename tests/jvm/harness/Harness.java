package harness;

import android.app.NotificationManager;
import android.os.Build;
import android.os.FileObserver;
import android.os.Vibrator;
import fake.Fault;
import fake.World;
import java.io.BufferedReader;
import java.io.InputStreamReader;
import java.lang.reflect.InvocationTargetException;
import java.time.ZoneId;
import java.util.Collections;
import java.util.List;
import java.util.Locale;
import java.util.Map;
import java.util.TimeZone;
import java.util.concurrent.TimeUnit;

/** A phone in one JVM, driven a line at a time by tests/support/jvmPhone.js. */
public final class Harness {

  private final Calls calls = new Calls();
  private final AppSide app = new AppSide();

  public static void main(String[] args) throws Exception {
    Harness harness = new Harness();
    BufferedReader requests = new BufferedReader(new InputStreamReader(System.in));
    for (String line; (line = requests.readLine()) != null; ) {
      String reply;
      try {
        reply = Wire.json(Collections.singletonMap("value", harness.run(Wire.parse(line))));
      } catch (Throwable fault) {
        reply = Wire.json(
          Map.of(
            "error",
            String.valueOf(fault instanceof InvocationTargetException ? fault.getCause() : fault)
          )
        );
      }
      System.out.println(reply);
    }
    System.exit(0);
  }

  private Object run(Map<String, String> request) throws Exception {
    switch (request.get("op")) {
      case "facts" -> {
        World.set(request);
        TimeZone.setDefault(TimeZone.getTimeZone(ZoneId.of(request.get("timeZone"))));
        Locale.setDefault(Locale.forLanguageTag(World.get("locale", "en-US")));
        Build.VERSION.SDK_INT = Integer.parseInt(World.get("sdk", "34"));
      }
      case "wipe" -> {
        World.channels.clear();
        World.deletedChannels.clear();
        calls.forgetCall();
      }
      case "awaitWatchdogs" -> calls.awaitWatchdogs();
      case "killFollowers" -> calls.clock.followers.kill();
      case "muteChannels" -> World.channels
        .values()
        .forEach(channel -> channel.fakeImportance = NotificationManager.IMPORTANCE_LOW);
      case "simsChanged" -> World.simListeners.forEach(listener ->
        listener.onSubscriptionsChanged()
      );
      case "ring" -> calls.ring(request.get("direction"), request.get("handle"));
      case "advance" -> calls.clock.advance(
        number(request, "millis"),
        request.containsKey("starveWatchdog")
      );
      case "broadcast" -> Notices.broadcast(request, calls.clock);
      case "stopSounds" -> World.stopSounds();
      case "swipe" -> Notices.swipe();
      case "sendDeletions" -> Notices.sendDeletions();
      case "sendDeletionsAtHang" -> Notices.sendDeletionsAtHang();
      case "forgetCall" -> calls.forgetCall();
      case "tapAction" -> Notices.tapAction();
      case "rewriteForever" -> app.rewriteForever(request);
      case "watch" -> app.watcher.start(app.activity);
      case "unwatch" -> app.watcher.stop();
      case "fileWritten" -> World.observers.forEach(observer ->
        observer.onEvent(FileObserver.CLOSE_WRITE, request.get("path"))
      );
      default -> {
        return ask(request);
      }
    }
    return null;
  }

  private Object ask(Map<String, String> request) throws Exception {
    return switch (request.get("op")) {
      case "awaitHang" -> Fault.hung.tryAcquire(20, TimeUnit.SECONDS);
      case "awaitAnswer" -> calls.awaitAnswer(number(request, "millis"));
      case "follow" -> calls.clock.followers.poll();
      case "settle" -> calls.settle();
      case "ringMany" -> calls.ringMany(number(request, "count"));
      case "time" -> calls.time(number(request, "count"));
      case "androidCalls" -> List.copyOf(World.calls);
      case "ringing" -> Notices.ringing();
      case "vibrating" -> Vibrator.fakeUntil > World.uptimeMillis();
      case "awaitReceivers" -> Notices.awaitReceivers();
      case "skippedMillis" -> World.skippedMillis;
      case "posted" -> World.posted.size();
      case "channels" -> List.copyOf(World.channels.keySet());
      case "channelSounds" -> World.channels
        .values()
        .stream()
        .map(channel -> channel.getSound().toString())
        .toList();
      case "module" -> app.invoke(request);
      case "visit" -> app.visit(request);
      case "changes" -> app.changes;
      default -> throw new IllegalArgumentException(request.get("op"));
    };
  }

  private static int number(Map<String, String> request, String name) {
    return Integer.parseInt(request.get(name));
  }
}
