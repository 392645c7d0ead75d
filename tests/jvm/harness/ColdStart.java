package harness;

import android.app.NotificationChannel;
import android.app.NotificationManager;
import android.net.Uri;
import android.telecom.Call;
import app.workline.screening.ScreeningService;
import fake.World;
import java.util.HashMap;
import java.util.Map;

/** One call in a fresh JVM, on the real clock. Takes facts as name and value; prints the answer. */
public final class ColdStart extends Call.Details {

  private ColdStart() {
    super(DIRECTION_INCOMING, "tel:+12025550142");
  }

  @Override
  protected void fakeAnswer(String response) {
    System.out.println(response);
  }

  public static void main(String[] args) {
    Map<String, String> facts = new HashMap<>();
    for (int at = 0; at < args.length; at += 2) facts.put(args[at], args[at + 1]);
    if (facts.containsKey("preloadFakes")) Zygote.begin();
    World.set(facts);
    // On a phone the system keeps channels between processes.
    if (facts.containsKey("channel")) {
      NotificationChannel channel = new NotificationChannel(
        facts.get("channel"),
        "",
        NotificationManager.IMPORTANCE_HIGH
      );
      channel.setSound(Uri.parse(facts.get("channelSound")), null);
      World.channels.put(channel.getId(), channel);
    }
    new ScreeningService().onScreenCall(new ColdStart());
  }
}
