package app.kopou.keyboard.core.layout

import app.kopou.keyboard.core.model.HeightSetting
import app.kopou.keyboard.core.model.LayoutId
import app.kopou.keyboard.core.model.Script
import app.kopou.keyboard.core.suggestions.STRIP_SLOT_COUNT
import app.kopou.keyboard.core.testing.ALL_DISPLAYS
import app.kopou.keyboard.core.testing.PHONE
import app.kopou.keyboard.core.testing.generatedAssetReader
import app.kopou.keyboard.core.testing.widthPixels
import org.junit.jupiter.params.ParameterizedTest
import org.junit.jupiter.params.provider.CsvSource
import kotlin.test.Test
import kotlin.test.assertEquals
import kotlin.test.assertSame
import kotlin.test.assertTrue
import kotlin.test.fail

class GeometryTest {
    private class Case(val viewport: Viewport, val frame: KeyboardFrame, val grids: List<KeyGrid>)

    @Test
    fun `touch bounds cover the key area with no gap or overlap`() = forEachGrid { grid, _ ->
        val rows = grid.keys.map { it.touchBounds }.groupBy { it.top to it.bottom }
        assertEquals(
            listOf(grid.bounds.top) + rows.keys.map { it.second },
            rows.keys.map { it.first } + grid.bounds.bottom,
        )
        for (row in rows.values) {
            assertEquals(listOf(grid.bounds.left) + row.map { it.right }, row.map { it.left } + grid.bounds.right)
        }
    }

    @Test
    fun `each corner of a drawn key finds that key`() = forEachGrid { grid, _ ->
        for (key in grid.keys) {
            assertSame(key, grid.findNearestKey(Point(key.bounds.left, key.bounds.top)))
            assertSame(key, grid.findNearestKey(Point(key.bounds.right, key.bounds.bottom)))
        }
    }

    @Test
    fun `a point outside the grid finds the key at the closest corner`() = forEachGrid { grid, _ ->
        assertSame(grid.keys.first(), grid.findNearestKey(Point(-50f, -50f)))
        assertSame(grid.keys.last(), grid.findNearestKey(Point(9000f, 9000f)))
    }

    @Test
    fun `keys stay clear of the system insets`() = forEachGrid { grid, frame ->
        val (_, _, right, bottom) = frame.viewBounds
        val safeBounds = Bounds(INSETS.left.toFloat(), 0f, right - INSETS.right, bottom - INSETS.bottom)
        grid.keys.forEach { assertInside(safeBounds, it.bounds) }
    }

    @Test
    fun `previews and popups stay inside the keyboard`() = forEachGrid { grid, frame ->
        for (key in grid.keys) {
            assertInside(frame.contentBounds, positionPreview(key.bounds, frame))
            if (key.key.alternatives.isEmpty()) continue
            assertInside(frame.contentBounds, positionAlternatives(key.key.alternatives, key.bounds, frame).bounds)
        }
    }

    @Test
    fun `a menu opens under the strip`() {
        for (frame in cases.map { it.frame }) {
            for (slot in frame.stripBounds.splitIntoColumns(STRIP_SLOT_COUNT)) {
                assertInside(frame.keyAreaBounds, positionMenu(listOf("save", "hide"), slot, frame).bounds)
            }
        }
    }

    @Test
    fun `the keyboard takes at most 60 percent of the screen`() {
        for (case in cases) {
            val display = case.viewport.display
            assertTrue(case.frame.contentBounds.height <= display.screenHeightDp * display.density * 0.6f, "$display")
        }
    }

    @ParameterizedTest
    @CsvSource("PHONETIC, M, 56", "OLD, M, 56", "SIMPLE, M, 45", "PHONETIC, S, 49.3", "PHONETIC, L, 62.7")
    fun `the height setting selects the row height`(layout: LayoutId, height: HeightSetting, expectedDp: Float) {
        val grid = createCase(PHONE, layout, height).grids.first()
        assertEquals(expectedDp, grid.keys.first().touchBounds.height / PHONE.density, absoluteTolerance = 0.2f)
    }

    private fun forEachGrid(check: (KeyGrid, KeyboardFrame) -> Unit) =
        cases.forEach { case -> case.grids.forEach { check(it, case.frame) } }

    private fun assertInside(container: Bounds, bounds: Bounds) {
        val isInside = bounds.left >= container.left &&
            bounds.right <= container.right &&
            bounds.top >= container.top &&
            bounds.bottom <= container.bottom
        if (!isInside) fail("$bounds is outside $container")
    }

    private companion object {
        val INSETS = SystemInsets(left = 40, right = 24, bottom = 48)
        val assets = loadKeyboardAssets(generatedAssetReader)

        val cases = ALL_DISPLAYS.flatMap { display ->
            LayoutId.entries.flatMap { layout -> HeightSetting.entries.map { createCase(display, layout, it) } }
        }

        fun createCase(display: DisplayConfiguration, layout: LayoutId, height: HeightSetting): Case {
            val viewport = Viewport(display, display.widthPixels, INSETS)
            val frame = computeFrame(assets.theme, viewport, layout, height)
            val pages = Script.entries.flatMap { mode ->
                PageId.entries.map { PageQuery(layout, mode, it, PageVariant.TEXT, mode, display.isTablet) }
            }.map(assets.layouts::getPage) + KeypadId.entries.map(assets.layouts::getKeypad)
            return Case(viewport, frame, pages.map { KeyGrid(it, frame.keyAreaBounds, frame.metrics) })
        }
    }
}
