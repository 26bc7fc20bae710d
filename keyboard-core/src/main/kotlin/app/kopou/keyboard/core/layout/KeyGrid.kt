package app.kopou.keyboard.core.layout

/** Narrows the gap on small screens and in rows of 11 keys. */
private const val MAX_GAP_FRACTION = 0.165f

/** [bounds] is what is drawn. [touchBounds] adds the key's share of the gaps and margins. */
class PositionedKey(val key: Key, val bounds: Bounds, val touchBounds: Bounds)

/** The keys of one page. Their touch bounds cover [bounds] with no gap or overlap. */
class KeyGrid(rows: List<LayoutRow>, val bounds: Bounds, private val metrics: KeyboardMetrics) {
    val keys: List<PositionedKey> = bounds.insetBy(metrics.padding).copy(top = bounds.top)
        .splitIntoRows(rows.size)
        .flatMapIndexed { index, rowBounds -> positionRow(rows[index], rowBounds, index == rows.lastIndex) }

    /** A point outside the grid finds the key at the closest edge. */
    fun findNearestKey(point: Point): PositionedKey = keys.first { key ->
        val right = key.touchBounds.right
        val bottom = key.touchBounds.bottom
        (point.y < bottom || bottom == bounds.bottom) && (point.x < right || right == bounds.right)
    }

    private fun positionRow(row: LayoutRow, rowBounds: Bounds, isLastRow: Boolean): List<PositionedKey> {
        val edgeWeights = row.keys.runningFold(row.indent) { weight, key -> weight + key.width }
        val unitWidth = rowBounds.width / (edgeWeights.last() + row.indent)
        val edges = edgeWeights.map { rowBounds.left + it * unitWidth }
        val horizontalGap = minOf(metrics.horizontalGap, unitWidth * MAX_GAP_FRACTION)
        return row.keys.mapIndexed { index, key ->
            val cell = rowBounds.copy(left = edges[index], right = edges[index + 1])
            val touchBounds = Bounds(
                left = if (index == 0) bounds.left else cell.left,
                top = cell.top,
                right = if (index == row.keys.lastIndex) bounds.right else cell.right,
                bottom = if (isLastRow) bounds.bottom else cell.bottom,
            )
            val keyBounds = cell.insetBy(horizontalGap / 2, metrics.verticalGap / 2).roundToPixels()
            PositionedKey(key, keyBounds, touchBounds)
        }
    }
}
