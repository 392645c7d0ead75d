package harness;

import app.workline.screening.core.Clock;
import fake.World;
import java.util.concurrent.CountDownLatch;
import java.util.concurrent.TimeUnit;

/** The test's wall clock. With the fact `manualTimer`, time passes only when the test says so. */
final class TestClock extends Clock {

  private volatile long uptime;
  private volatile long watchdogUptime;

  @Override
  public long now() {
    return Long.parseLong(World.facts.get("now"));
  }

  @Override
  public long uptimeMillis() {
    return World.is("manualTimer") ? uptime : super.uptimeMillis();
  }

  @Override
  public void await(CountDownLatch latch, long untilUptimeMillis) throws InterruptedException {
    if (!World.is("manualTimer")) super.await(latch, untilUptimeMillis);
    else while (watchdogUptime < untilUptimeMillis && !latch.await(1, TimeUnit.MILLISECONDS)) {}
  }

  /** A starved watchdog does not notice. */
  void advance(long millis, boolean starveWatchdog) {
    uptime += millis;
    if (!starveWatchdog) watchdogUptime = uptime;
  }
}
