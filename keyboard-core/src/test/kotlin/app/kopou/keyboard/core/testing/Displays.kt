package app.kopou.keyboard.core.testing

import app.kopou.keyboard.core.layout.DisplayConfiguration
import kotlin.math.roundToInt

const val UI_MODE_DAY = 0x11
const val UI_MODE_NIGHT = 0x21

fun createDisplay(widthDp: Int, heightDp: Int, density: Float = 2f) =
    DisplayConfiguration(widthDp, heightDp, minOf(widthDp, heightDp), density, 1f, UI_MODE_DAY, listOf("en"))

val PHONE = createDisplay(360, 780)
val PHONE_LANDSCAPE = createDisplay(780, 360)
val SMALL_PHONE = createDisplay(320, 533, density = 1.5f)
val TABLET = createDisplay(800, 1280, density = 1.5f)
val TABLET_LANDSCAPE = createDisplay(1280, 800, density = 1.5f)

val ALL_DISPLAYS = listOf(
    PHONE,
    PHONE_LANDSCAPE,
    SMALL_PHONE,
    TABLET,
    TABLET_LANDSCAPE,
    createDisplay(533, 320, density = 1.5f),
    createDisplay(411, 914, density = 2.625f),
)

val DisplayConfiguration.widthPixels get() = (screenWidthDp * density).roundToInt()
