package app.earshot.call

import android.os.Bundle
import com.facebook.react.ReactActivity
import com.facebook.react.ReactActivityDelegate
import com.facebook.react.ReactApplication
import com.facebook.react.defaults.DefaultNewArchitectureEntryPoint.fabricEnabled
import com.facebook.react.defaults.DefaultReactActivityDelegate

/** Shows a call over the lock screen. Its other half is src/device/alerts/callWindow.ts. */
class CallActivity : ReactActivity() {
  override fun getMainComponentName(): String = "call"

  override fun createReactActivityDelegate(): ReactActivityDelegate =
    DefaultReactActivityDelegate(this, mainComponentName, fabricEnabled)

  override fun onCreate(savedInstanceState: Bundle?) {
    // React draws the screen afresh, so there are no views for Android to restore.
    super.onCreate(null)
  }

  // These two enclose React Native's own "active", so that it is never taken for the app's.
  override fun onResume() {
    reportInFront(true)
    super.onResume()
  }

  override fun onPause() {
    super.onPause()
    reportInFront(false)
  }

  override fun invokeDefaultOnBackPressed() {
    finishAndRemoveTask()
  }

  private fun reportInFront(isInFront: Boolean) {
    val context = (application as ReactApplication).reactHost?.currentReactContext
    context?.emitDeviceEvent("callWindowInFront", isInFront)
  }
}
