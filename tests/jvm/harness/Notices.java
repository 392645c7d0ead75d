package harness;

import android.app.Notification;
import android.app.NotificationChannel;
import android.app.PendingIntent;
import android.content.BroadcastReceiver;
import android.content.Context;
import android.content.Intent;
import android.media.AudioAttributes;
import android.service.notification.StatusBarNotification;
import app.workline.screening.CallStateReceiver;
import app.workline.screening.core.Clock;
import fake.Fault;
import fake.World;
import java.util.ArrayList;
import java.util.List;
import java.util.Map;
import java.util.Queue;
import java.util.concurrent.ConcurrentLinkedQueue;
import java.util.function.Predicate;

/** Plays the system's side of broadcasts and notifications. */
final class Notices {

  /** The delete intents of notifications that are gone. Android may send them late. */
  static final Queue<PendingIntent> unsentDeletions = new ConcurrentLinkedQueue<>();

  /** `receiver` names a class from the manifest. Without it, registered receivers get the intent. */
  static void broadcast(Map<String, String> request, Clock clock) throws Exception {
    Intent intent = new Intent(request.get("action"));
    intent.fakeExtras.put("state", request.get("state"));
    if (CallStateReceiver.class.getName().equals(request.get("receiver"))) {
      new CallStateReceiver() {
        @Override
        protected Clock clock() {
          return clock;
        }
      }.onReceive(new Context(), intent);
      if (!World.is("holdReceiver")) awaitReceivers();
    } else if (request.containsKey("receiver")) deliver(
      Class.forName(request.get("receiver")),
      intent
    );
    else World.receivers.forEach((receiver, filter) -> {
      if (filter.hasAction(intent.getAction())) receiver.onReceive(new Context(), intent);
    });
  }

  /** Returns how many broadcasts are still kept open once the receivers' threads have ended. */
  static int awaitReceivers() throws InterruptedException {
    for (Thread thread : Followers.liveThreads()) {
      if (thread.getName().equals("unasked-call")) thread.join();
    }
    return BroadcastReceiver.fakeUnfinished.get();
  }

  static void tapAction() throws ReflectiveOperationException {
    send(World.posted.values().iterator().next().fakeNotification.actions[0].actionIntent);
  }

  /** A broadcast in the background queue can be any time late. Here it never comes. */
  private static void send(PendingIntent pending) throws ReflectiveOperationException {
    Intent intent = pending.fakeIntent;
    boolean inForeground = (intent.fakeFlags & Intent.FLAG_RECEIVER_FOREGROUND) != 0;
    if (inForeground) deliver(intent.fakeTarget, intent);
  }

  /** The owner swipes the notification away, which ends its sound. */
  static void swipe() {
    remove(posted -> true);
  }

  /** A timeout counts from the post. */
  static void timeOut() {
    remove(posted -> {
      long timeout = posted.fakeNotification.fakeTimeout;
      return timeout > 0 && World.uptimeMillis() >= posted.fakePostedAt + timeout;
    });
  }

  private static void remove(Predicate<StatusBarNotification> isGone) {
    for (StatusBarNotification posted : new ArrayList<>(World.posted.values())) {
      if (!isGone.test(posted)) continue;
      World.posted.values().remove(posted);
      PendingIntent deletion = posted.fakeNotification.deleteIntent;
      if (deletion != null) unsentDeletions.add(deletion);
    }
  }

  static void sendDeletions() throws ReflectiveOperationException {
    for (PendingIntent each; (each = unsentDeletions.poll()) != null; ) {
      send(each);
    }
  }

  /** Sends them while the next Android call that hangs is under way, and then lets that call go on. */
  static void sendDeletionsAtHang() {
    new Thread(() -> {
      Fault.hung.acquireUninterruptibly();
      try {
        sendDeletions();
      } catch (ReflectiveOperationException fault) {
        throw new IllegalStateException(fault);
      } finally {
        Fault.released.release();
      }
    }).start();
  }

  private static void deliver(Class<?> receiver, Intent intent)
    throws ReflectiveOperationException {
    ((BroadcastReceiver) receiver.getConstructor().newInstance()).onReceive(new Context(), intent);
  }

  static List<Object> ringing() {
    return World.posted
      .values()
      .stream()
      .filter(posted -> !posted.fakeStopped)
      .map(posted -> describe(posted.fakeNotification))
      .toList();
  }

  private static Object describe(Notification notification) {
    NotificationChannel channel = World.channels.get(notification.fakeChannelId);
    return Map.of(
      "title",
      notification.fakeTitle,
      "sound",
      String.valueOf(channel.getSound()),
      "asRingtone",
      channel.fakeAttributes.fakeUsage == AudioAttributes.USAGE_NOTIFICATION_RINGTONE,
      "vibrates",
      channel.fakeVibration,
      "insistent",
      (notification.flags & Notification.FLAG_INSISTENT) != 0,
      "category",
      notification.category,
      "timeout",
      notification.fakeTimeout
    );
  }
}
