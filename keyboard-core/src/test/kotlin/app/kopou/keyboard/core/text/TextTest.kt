package app.kopou.keyboard.core.text

import app.kopou.keyboard.core.testing.readFixture
import kotlinx.serialization.Serializable
import kotlin.test.Test
import kotlin.test.assertEquals

class TextTest {
    @Serializable
    private class EqualWords(val name: String, val first: String, val second: String)

    @Serializable
    private class TextFixture(
        val equalWords: List<EqualWords>,
        val wellFormedWords: List<String>,
        val malformedWords: List<String>,
    )

    private val fixture = readFixture<TextFixture>("text.json")

    @Test
    fun `equal words have one match key`() {
        fixture.equalWords.forEach { assertEquals(getMatchKey(it.first), getMatchKey(it.second), it.name) }
    }

    @Test
    fun `valid syllable sequences are well formed`() {
        assertEquals(emptyList(), fixture.wellFormedWords.filterNot(::isWellFormedWord))
    }

    @Test
    fun `invalid letter sequences are malformed`() {
        assertEquals(emptyList(), fixture.malformedWords.filter(::isWellFormedWord))
    }
}
