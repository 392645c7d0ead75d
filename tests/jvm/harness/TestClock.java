package harness;

import app.workline.screening.core.Clock;
import fake.World;
import java.util.concurrent.CountDownLatch;
import java.util.concurrent.TimeUnit;

/** The test's wall clock. With the fact `manualTimer`, time passes only when the test says so. */
final class TestClock extends Clock {

  final Followers followers = new Followers();
  private volatile long watchdogUptime;

  @Override
  public long now() {
    return Long.parseLong(World.facts.get("now"));
  }

  @Override
  public long uptimeMillis() {
    return World.uptimeMillis();
  }

  /** A wait passes at once, for the service and the fakes alike, unless the test holds it. */
  @Override
  public void sleep(long millis) throws InterruptedException {
    if (Followers.isFollower(Thread.currentThread())) followers.awaitTurn();
    while (Thread.currentThread().getName().equals("unasked-call") && World.is("holdReceiver"))
      Thread.sleep(1);
    advance(millis, false);
  }

  @Override
  public void await(CountDownLatch latch, long untilUptimeMillis) throws InterruptedException {
    if (!World.is("manualTimer")) super.await(latch, untilUptimeMillis);
    else while (watchdogUptime < untilUptimeMillis && !latch.await(1, TimeUnit.MILLISECONDS)) {}
  }

  /** A starved watchdog does not notice. */
  synchronized void advance(long millis, boolean starveWatchdog) {
    World.skippedMillis += millis;
    if (!starveWatchdog) watchdogUptime = World.uptimeMillis();
    Notices.timeOut();
  }
}
