package harness;

/** The floor that a cold answer is measured against. */
public final class BareStart {

  public static void main(String[] args) {
    System.out.println("bare");
  }
}
