package expo.modules.kotlin

import android.app.Activity
import android.content.Context

interface Promise {
  fun resolve(value: Any?)
  fun resolve(result: Boolean) = resolve(result as Any?)
  fun resolve(result: String) = resolve(result as Any?)
}

class CoroutineScope

class AppContext {
  val backgroundCoroutineScope = CoroutineScope()
  val throwingActivity = Activity()
  val reactContext: Context? = Context()
}
