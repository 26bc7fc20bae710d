package app.kopou.keyboard.core.layout

import kotlin.math.hypot
import kotlin.math.round

/** Pixels from the top left corner of the keyboard view. */
data class Point(val x: Float, val y: Float) {
    fun getDistance(other: Point): Float = hypot(x - other.x, y - other.y)
}

/** A rectangle in pixels that excludes its [right] and [bottom] edges. */
data class Bounds(val left: Float, val top: Float, val right: Float, val bottom: Float) {
    val width: Float get() = right - left
    val height: Float get() = bottom - top
    val center: Point get() = Point((left + right) / 2, (top + bottom) / 2)

    operator fun contains(point: Point): Boolean = point.x in left..<right && point.y in top..<bottom

    /** Negative distances enlarge the rectangle. */
    fun insetBy(horizontal: Float, vertical: Float = horizontal): Bounds =
        Bounds(left + horizontal, top + vertical, right - horizontal, bottom - vertical)

    fun offsetBy(x: Float, y: Float): Bounds = Bounds(left + x, top + y, right + x, bottom + y)

    fun roundToPixels(): Bounds = Bounds(round(left), round(top), round(right), round(bottom))

    /** Moves the rectangle by the shortest distance that puts it inside [container]. */
    fun moveInside(container: Bounds): Bounds = offsetBy(
        x = maxOf(container.left - left, minOf(0f, container.right - right)),
        y = maxOf(container.top - top, minOf(0f, container.bottom - bottom)),
    )

    fun splitIntoColumns(count: Int): List<Bounds> =
        splitRange(left, right, count).map { (start, end) -> copy(left = start, right = end) }

    fun splitIntoRows(count: Int): List<Bounds> =
        splitRange(top, bottom, count).map { (start, end) -> copy(top = start, bottom = end) }
}

fun createCenteredBounds(center: Point, width: Float, height: Float): Bounds =
    Bounds(center.x - width / 2, center.y - height / 2, center.x + width / 2, center.y + height / 2)

private fun splitRange(start: Float, end: Float, count: Int): List<Pair<Float, Float>> =
    (List(count) { index -> start + (end - start) * index / count } + end).zipWithNext()
