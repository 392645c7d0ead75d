package harness;

import java.util.Arrays;
import java.util.List;
import java.util.Map;
import java.util.concurrent.ConcurrentHashMap;
import java.util.concurrent.Semaphore;

/** The threads that follow a tone's SIM. They stay frozen, as Android may leave them, until told. */
final class Followers {

  private final Map<Thread, Semaphore> waiting = new ConcurrentHashMap<>();

  static boolean isFollower(Thread thread) {
    return thread.getName().equals("tone-follower");
  }

  static List<Thread> liveThreads() {
    Thread[] threads = new Thread[Thread.activeCount() + 8];
    return Arrays.asList(threads).subList(0, Thread.enumerate(threads));
  }

  void awaitTurn() throws InterruptedException {
    Semaphore turn = new Semaphore(0);
    waiting.put(Thread.currentThread(), turn);
    turn.acquire();
  }

  /** Lets each look once, and returns how many go on following. */
  int poll() throws InterruptedException {
    int following = 0;
    for (Thread thread : liveThreads()) {
      if (!isFollower(thread) || !comesToRest(thread)) continue;
      waiting.remove(thread).release();
      if (comesToRest(thread)) following++;
    }
    return following;
  }

  /** As when Android kills the process. Notifications outlive it. */
  void kill() throws InterruptedException {
    for (Thread thread : liveThreads()) {
      if (!isFollower(thread)) continue;
      thread.interrupt();
      thread.join();
    }
    waiting.clear();
  }

  /** False when it ends instead. */
  private boolean comesToRest(Thread thread) throws InterruptedException {
    while (thread.isAlive() && !waiting.containsKey(thread)) thread.join(1);
    return thread.isAlive();
  }
}
