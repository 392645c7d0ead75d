package fake;

import java.util.concurrent.Semaphore;

/** The ways in which an Android call goes wrong. */
public final class Fault {

  public static final Semaphore hung = new Semaphore(0);
  public static final Semaphore released = new Semaphore(0);

  private Fault() {}

  static final class MakersOwnExceptionWithANameOfMoreThanFortyLetters extends RuntimeException {}

  static void deny(String permission) {
    throw new SecurityException(permission);
  }

  /** Returns true when the method is to return null. */
  static boolean strike(String name) {
    switch (World.facts.get("fault")) {
      case "throw":
        throw new IllegalStateException(name);
      case "error":
        throw new NoSuchMethodError(name);
      case "longName":
        throw new MakersOwnExceptionWithANameOfMoreThanFortyLetters();
      case "hang":
        hung.release();
        released.acquireUninterruptibly();
        return false;
      case "null":
        return true;
      default:
        throw new AssertionError("Unknown fault");
    }
  }
}
