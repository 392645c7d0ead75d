// A fake of the part of Expo's module API that we call, with the overloads that compete for it.
package expo.modules.kotlin.modules

import android.app.Activity
import android.content.Intent
import android.os.Parcelable
import expo.modules.kotlin.AppContext
import expo.modules.kotlin.CoroutineScope
import expo.modules.kotlin.Promise

class OnActivityResultPayload(val requestCode: Int, val resultCode: Int, val data: Intent?)

class AsyncFunctionComponent {
  var onExposThread = true

  fun runOnQueue(queue: Queues) = this
  fun runOnQueue(scope: CoroutineScope) = apply { onExposThread = false }
}

enum class Queues { MAIN, DEFAULT }

abstract class Module {
  val appContext = AppContext()
  val sent = mutableListOf<String>()

  fun sendEvent(name: String, body: Parcelable? = null) { sent += name }
  fun sendEvent(name: String, body: Map<String, Any?>) { sent += name }

  abstract fun definition(): ModuleDefinitionData
}

class ModuleDefinitionData {
  var name = ""
  val events = mutableListOf<String>()
  val observers = mutableMapOf<String, () -> Unit>()
  val arity = mutableMapOf<String, Int>()
  val functions = mutableMapOf<String, (List<Any?>, Promise) -> Unit>()
  val components = mutableMapOf<String, AsyncFunctionComponent>()
  var onResult: (Activity, OnActivityResultPayload) -> Unit = { _, _ -> }

  fun add(name: String, count: Int, body: (List<Any?>, Promise) -> Unit): AsyncFunctionComponent {
    arity[name] = count
    functions[name] = body
    return components.getOrPut(name) { AsyncFunctionComponent() }
  }

  fun Name(name: String) { this.name = name }
  fun Events(vararg events: String) { this.events += events }
  fun OnStartObserving(eventName: String, body: () -> Unit) { observers["start $eventName"] = body }
  fun OnStopObserving(eventName: String, body: () -> Unit) { observers["stop $eventName"] = body }
  inline fun OnDestroy(crossinline body: () -> Unit) { observers["destroy"] = { body() } }
  inline fun OnActivityResult(crossinline body: (Activity, OnActivityResultPayload) -> Unit) {
    onResult = { activity, payload -> body(activity, payload) }
  }

  @JvmName("AsyncFunctionWithoutArgs")
  inline fun AsyncFunction(name: String, crossinline body: () -> Any?) =
    add(name, 0) { _, promise -> promise.resolve(body()) }

  inline fun <reified R> AsyncFunction(name: String, crossinline body: () -> R) =
    add(name, 0) { _, promise -> promise.resolve(body()) }

  inline fun <reified R, reified P0> AsyncFunction(name: String, crossinline body: (p0: P0) -> R) =
    if (P0::class == Promise::class) add(name, 0) { _, promise -> body(promise as P0) }
    else add(name, 1) { args, promise -> promise.resolve(body(args[0] as P0)) }

  inline fun <reified R, reified P0, reified P1> AsyncFunction(
    name: String,
    crossinline body: (p0: P0, p1: P1) -> R,
  ) = add(name, 2) { args, promise -> promise.resolve(body(args[0] as P0, args[1] as P1)) }

  @JvmName("AsyncFunctionWithPromise")
  inline fun <reified R, reified P0> AsyncFunction(
    name: String,
    crossinline body: (p0: P0, p1: Promise) -> R,
  ) = add(name, 1) { args, promise -> body(args[0] as P0, promise) }
}

inline fun Module.ModuleDefinition(crossinline block: ModuleDefinitionData.() -> Unit) =
  ModuleDefinitionData().apply { block() }
