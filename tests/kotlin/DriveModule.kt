import android.content.Context
import android.content.Intent
import app.workline.screening.CallScreeningModule
import expo.modules.kotlin.Promise
import expo.modules.kotlin.modules.OnActivityResultPayload
import fake.World

/** Prints the module's name and functions, then what a few calls through it resolve to. */
fun main(args: Array<String>) {
  World.set(mapOf("storage" to args[0]))
  val module = CallScreeningModule()
  val definition = module.definition()
  println("name ${definition.name}")
  definition.arity.forEach { (name, count) -> println("function $name/$count") }
  definition.components.filterValues { it.onExposThread }.keys.forEach { println("queued $it") }

  fun call(name: String, vararg values: Any?) {
    val promise = object : Promise {
      override fun resolve(value: Any?) = println("resolved $name $value")
    }
    definition.functions.getValue(name)(values.toList(), promise)
  }
  call("publishCopy", mapOf("version" to "1"))
  call("readCopy")
  call("removeCopy")
  call("readCopy")
  call("readEmergencyDialling")
  call("setRingtone", "work", null)
  call("requestScreeningRole")
  val activity = module.appContext.throwingActivity
  definition.onResult(activity, OnActivityResultPayload(activity.fakeRequest, 0, null))

  definition.observers.getValue("start ${definition.events.single()}")()
  World.receivers.keys.single().onReceive(Context(), Intent(Intent.ACTION_TIME_CHANGED))
  definition.observers.getValue("destroy")()
  println("events ${module.sent} ${World.receivers.size}")
}
