package app.kopou.keyboard.core.store

import app.kopou.keyboard.core.testing.generatedAssetReader
import kotlin.test.Test
import kotlin.test.assertEquals
import kotlin.test.assertNotEquals

class DictionarySuggesterFactoryTest {
    private var assetReadCount = 0
    private val factory = DictionarySuggesterFactory { fileName ->
        assetReadCount++
        generatedAssetReader.readText(fileName)
    }

    @Test
    fun `construction reads no asset`() {
        assertEquals(0, assetReadCount)
    }

    @Test
    fun `a second suggester applies its hidden words without another asset read`() {
        val firstWord = factory.createSuggester(emptyList(), emptyList()).completeEnglish("hel").first().text
        assetReadCount = 0

        val suggester = factory.createSuggester(emptyList(), listOf(firstWord))

        assertNotEquals(firstWord, suggester.completeEnglish("hel").first().text)
        assertEquals(0, assetReadCount)
    }
}
