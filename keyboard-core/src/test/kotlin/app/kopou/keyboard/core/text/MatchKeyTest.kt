package app.kopou.keyboard.core.text

import kotlin.test.Test
import kotlin.test.assertEquals

class MatchKeyTest {
    @Test
    fun `the match key of any two characters is their normalized lower-case form`() {
        val characters = ('\u0980'..'\u09FF') + "azAZ'\u2019".toList()
        val pairs = characters.flatMap { first -> characters.map { second -> "$first$second" } }
        assertEquals(emptyList(), pairs.filter { getMatchKey(it) != normalizeText(it).lowercase() })
    }
}
