package harness;

/**
 * On a phone the framework's classes are loaded before the process starts. Here they are fakes in
 * files, so this loads them on the side to keep them out of the time. It loads none of the app's.
 */
final class Zygote extends Thread {

  static void begin() {
    new Zygote().start();
  }

  @Override
  public void run() {
    Class<?>[] framework = {
      android.telecom.CallScreeningService.class,
      android.telephony.SubscriptionManager.class,
      android.telephony.TelephonyManager.class,
      android.telecom.CallScreeningService.CallResponse.Builder.class,
      android.telecom.CallScreeningService.CallResponse.class,
      android.app.NotificationManager.class,
      android.os.UserManager.class,
      android.media.AudioManager.class,
      android.media.AudioDeviceInfo.class,
      android.media.AudioPlaybackConfiguration.class,
      android.media.AudioAttributes.class,
      android.media.AudioAttributes.Builder.class,
      android.service.notification.StatusBarNotification.class,
      android.content.ContentResolver.class,
      android.content.res.AssetFileDescriptor.class,
      android.content.Intent.class,
      android.content.BroadcastReceiver.class,
      android.app.PendingIntent.class,
      android.app.Notification.Builder.class,
      android.app.Notification.class,
      android.app.Notification.Action.Builder.class,
      android.app.Notification.Action.class,
    };
  }
}
