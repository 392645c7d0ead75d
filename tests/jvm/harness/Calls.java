package harness;

import android.os.Vibrator;
import android.telecom.Call;
import app.workline.screening.ScreeningService;
import app.workline.screening.core.Clock;
import fake.Fault;
import fake.World;
import java.util.ArrayList;
import java.util.List;
import java.util.Map;
import java.util.TreeMap;
import java.util.concurrent.CopyOnWriteArrayList;
import java.util.concurrent.TimeUnit;

/** Plays Telecom: hands calls to the shipping service and collects its answers. */
final class Calls {

  private static final String NUMBER = "tel:+12025550142";

  final TestClock clock = new TestClock();
  private final List<Call.Details> open = new ArrayList<>();
  private final List<String> crashes = new CopyOnWriteArrayList<>();
  private long rungAtNanos;
  private final ScreeningService service = new ScreeningService() {
    @Override
    protected Clock clock() {
      return clock;
    }
  };

  Calls() {
    Thread.setDefaultUncaughtExceptionHandler((thread, fault) -> crashes.add(fault.toString()));
  }

  void ring(String direction, String handle) {
    Call.Details details = new Call.Details(
      switch (direction) {
        case "incoming" -> Call.Details.DIRECTION_INCOMING;
        case "outgoing" -> Call.Details.DIRECTION_OUTGOING;
        default -> Call.Details.DIRECTION_UNKNOWN;
      },
      handle
    );
    open.add(details);
    World.rungAt = World.uptimeMillis();
    World.hungUp = false;
    rungAtNanos = System.nanoTime();
    service.onScreenCall(details);
  }

  /** Milliseconds from the latest call to its answer, or null when none comes in time. */
  Double awaitAnswer(long millis) throws InterruptedException {
    Call.Details latest = open.get(open.size() - 1);
    return latest.fakeAnswered.await(millis, TimeUnit.MILLISECONDS)
      ? (latest.fakeAnsweredAtNanos - rungAtNanos) / 1e6
      : null;
  }

  void awaitWatchdogs() throws InterruptedException {
    for (Thread thread : Followers.liveThreads()) {
      if (thread.getName().equals("screening-watchdog")) thread.join();
    }
  }

  /** Waits until the service is done with every call, and returns each call's answers. */
  List<List<String>> settle() throws InterruptedException {
    for (Thread thread : Followers.liveThreads()) {
      if (!thread.getName().startsWith("screening-")) continue;
      while (thread.isAlive()) {
        if (Fault.released.hasQueuedThreads()) Fault.released.release();
        thread.join(1);
      }
    }
    Fault.hung.drainPermits();
    Fault.released.drainPermits();
    List<List<String>> answers = open
      .stream()
      .map(details -> details.fakeResponses)
      .toList();
    open.clear();
    if (!crashes.isEmpty()) throw new IllegalStateException("The service crashed: " + crashes);
    return answers;
  }

  /** Screens calls one after another, and counts their answers. */
  Map<String, Integer> ringMany(int count) throws InterruptedException {
    Map<String, Integer> tally = new TreeMap<>();
    for (int call = 0; call < count; call++) {
      World.facts.put("now", Long.toString(clock.now() + Long.parseLong(World.get("step", "0"))));
      ring("incoming", NUMBER);
      tally.merge(String.join("+", settle().get(0)), 1, Integer::sum);
      forgetCall();
    }
    return tally;
  }

  /** The time to each answer, in milliseconds. */
  List<Double> time(int count) throws InterruptedException {
    List<Double> times = new ArrayList<>();
    for (int call = 0; call < count; call++) {
      ring("incoming", NUMBER);
      times.add(awaitAnswer(5000));
      settle();
      forgetCall();
    }
    return times;
  }

  void forgetCall() throws InterruptedException {
    clock.followers.kill();
    World.calls.clear();
    World.posted.clear();
    World.mutedUntil = Long.MIN_VALUE;
    Notices.unsentDeletions.clear();
    Vibrator.fakeUntil = Long.MIN_VALUE;
  }
}
