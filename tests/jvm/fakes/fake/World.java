package fake;

import android.app.NotificationChannel;
import android.content.BroadcastReceiver;
import android.content.Intent;
import android.content.IntentFilter;
import android.os.FileObserver;
import android.service.notification.StatusBarNotification;
import android.telephony.SubscriptionInfo;
import android.telephony.SubscriptionManager.OnSubscriptionsChangedListener;
import java.util.ArrayList;
import java.util.Collections;
import java.util.HashMap;
import java.util.LinkedHashMap;
import java.util.List;
import java.util.Map;

/**
 * The phone behind the fakes. They are written from the public API reference and hold only the
 * members that we call. Numeric constants have made-up values, so that use by value fails.
 */
public final class World {

  /** What the test says of the phone. With a fact absent, the phone is healthy in that respect. */
  public static volatile Map<String, String> facts = new HashMap<>();
  public static volatile List<SubscriptionInfo> sims = new ArrayList<>();

  public static final List<String> calls = Collections.synchronizedList(new ArrayList<>());
  public static final List<Intent> started = new ArrayList<>();
  public static final Map<String, NotificationChannel> channels = new LinkedHashMap<>();
  public static final Map<String, NotificationChannel> deletedChannels = new HashMap<>();
  public static final Map<String, StatusBarNotification> posted = Collections.synchronizedMap(
    new LinkedHashMap<>()
  );
  public static final Map<BroadcastReceiver, IntentFilter> receivers = new HashMap<>();
  public static final List<FileObserver> observers = new ArrayList<>();
  public static final List<OnSubscriptionsChangedListener> simListeners = new ArrayList<>();

  /** Time that the test has let pass without waiting for it. */
  public static volatile long skippedMillis;

  /** The uptime at which the latest call came. */
  public static volatile long rungAt;
  /** That call has been rejected, so its SIM no longer rings. */
  public static volatile boolean hungUp;

  /** The uptime before which Android drops the sound of a notification. */
  public static volatile long mutedUntil = Long.MIN_VALUE;

  private static long pausedMillis;
  private static long lastLookedAt;

  private World() {}

  public static void stopSounds() {
    for (StatusBarNotification each : new ArrayList<>(posted.values())) each.fakeStopped = true;
  }

  public static long uptimeMillis() {
    return skippedMillis + realMillis();
  }

  /** Real time, which stands still while the fact `manualTimer` is set. */
  private static synchronized long realMillis() {
    long now = System.nanoTime() / 1_000_000;
    if (is("manualTimer")) pausedMillis += now - lastLookedAt;
    lastLookedAt = now;
    return now - pausedMillis;
  }

  public static long number(String fact, long otherwise) {
    return facts.containsKey(fact) ? Long.parseLong(facts.get(fact)) : otherwise;
  }

  public static void set(Map<String, String> newFacts) {
    realMillis();
    facts = newFacts;
    List<SubscriptionInfo> listed = new ArrayList<>();
    while (facts.containsKey("sims." + listed.size() + ".subscriptionId")) {
      listed.add(new SubscriptionInfo("sims." + listed.size() + "."));
    }
    sims = listed;
    hungUp = false;
    calls.clear();
  }

  public static boolean is(String fact) {
    return "true".equals(facts.get(fact));
  }

  public static String get(String fact, String otherwise) {
    return facts.getOrDefault(fact, otherwise);
  }

  public static void requirePhonePermission() {
    if (is("phoneDenied")) Fault.deny("READ_PHONE_STATE");
  }

  /**
   * Every fake method starts here. The fact `faultAt`, a name or a place in the order of calls,
   * says where `fault` strikes. Returns true when the method is to return null.
   */
  public static boolean call(String name) {
    String place;
    synchronized (calls) {
      place = Integer.toString(calls.size());
      calls.add(name);
    }
    String faultAt = facts.get("faultAt");
    return (name.equals(faultAt) || place.equals(faultAt)) && Fault.strike(name);
  }

  public static <T> T give(String name, T value) {
    return call(name) ? null : value;
  }
}
