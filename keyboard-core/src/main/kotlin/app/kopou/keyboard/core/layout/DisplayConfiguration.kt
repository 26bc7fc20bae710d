package app.kopou.keyboard.core.layout

private const val UI_MODE_NIGHT_MASK = 0x30
private const val UI_MODE_NIGHT_YES = 0x20
private const val MIN_TABLET_WIDTH_DP = 600

/** The unchanged values of Android's `Configuration` and `DisplayMetrics.density`. */
data class DisplayConfiguration(
    val screenWidthDp: Int,
    val screenHeightDp: Int,
    val smallestScreenWidthDp: Int,
    val density: Float,
    val fontScale: Float,
    val uiMode: Int,
    /** ISO 639-1 codes of the phone's languages, most preferred first. */
    val languageCodes: List<String>,
) {
    val isTablet: Boolean get() = smallestScreenWidthDp >= MIN_TABLET_WIDTH_DP
    val isLandscape: Boolean get() = screenWidthDp > screenHeightDp
    val isNightMode: Boolean get() = uiMode and UI_MODE_NIGHT_MASK == UI_MODE_NIGHT_YES
}

/** The pixels of the view that the navigation bar and the display cutout cover. */
data class SystemInsets(val left: Int = 0, val right: Int = 0, val bottom: Int = 0)
