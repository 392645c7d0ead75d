package fake;

import java.util.concurrent.Executor;

/** Runs a task at once, as the one thread that has a looper. */
public final class MainThread implements Executor {

  public static volatile boolean isCurrent;

  @Override
  public void execute(Runnable task) {
    boolean was = isCurrent;
    isCurrent = true;
    try {
      task.run();
    } finally {
      isCurrent = was;
    }
  }
}
