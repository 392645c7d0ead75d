// Fakes of what the generated MainApplication uses. The test drops its imports, so they share its
// package. Each thing that would load React Native prints its name.
package app.workline

var processName = ""

class Configuration

open class Application {
  val applicationContext get() = this
  open fun onCreate() {}
  open fun onConfigurationChanged(newConfig: Configuration) {}

  companion object {
    fun getProcessName() = processName
  }
}

interface ReactPackage

interface ReactHost

interface ReactApplication {
  val reactNativeHost: ReactNativeHost
  val reactHost: ReactHost
}

open class ReactNativeHost

abstract class DefaultReactNativeHost(application: Application) : ReactNativeHost() {
  abstract fun getPackages(): List<ReactPackage>
  abstract fun getJSMainModuleName(): String
  abstract fun getUseDeveloperSupport(): Boolean
  abstract val isNewArchEnabled: Boolean
}

class ReactNativeHostWrapper(application: Application, host: ReactNativeHost) : ReactNativeHost() {
  init { println("host") }

  companion object {
    fun createReactHost(application: Application, host: ReactNativeHost) = object : ReactHost {}
  }
}

class PackageList(host: ReactNativeHost) {
  val packages = mutableListOf<ReactPackage>()
}

enum class ReleaseLevel { STABLE }

object BuildConfig {
  const val DEBUG = false
  const val IS_NEW_ARCHITECTURE_ENABLED = true
  const val REACT_NATIVE_RELEASE_LEVEL = "stable"
}

object DefaultNewArchitectureEntryPoint {
  init { println("entry point") }
  var releaseLevel = ReleaseLevel.STABLE
}

object ApplicationLifecycleDispatcher {
  fun onApplicationCreate(application: Application) = println("create")
  fun onConfigurationChanged(application: Application, config: Configuration) = println("change")
}

fun loadReactNative(application: Application) = println("load")

fun main(args: Array<String>) {
  processName = args[0]
  val application = MainApplication()
  application.onCreate()
  application.onConfigurationChanged(Configuration())
  if (":" !in processName) application.reactHost
}
