package app.kopou.keyboard.core.controller

import app.kopou.keyboard.core.layout.KeyboardStrings
import app.kopou.keyboard.core.platform.ScheduledTask
import app.kopou.keyboard.core.scene.Notice
import app.kopou.keyboard.core.session.HoldAction
import app.kopou.keyboard.core.session.HoldActionKind
import app.kopou.keyboard.core.store.WordChangeError

/** Performs the actions of the hold menu, and keeps each result as a notice for a short time. */
internal class WordActions(
    private val resources: KeyboardResources,
    private val getStrings: () -> KeyboardStrings,
    private val onNoticeChanged: (Notice?) -> Unit,
) {
    private var noticeTimer: ScheduledTask? = null

    var notice: Notice? = null
        private set

    fun performAction(action: HoldAction) {
        val data = resources.data
        val texts = getStrings().notices
        when (action.kind) {
            HoldActionKind.SAVE -> data.saveWord(action.word, action.latin) { showResult(texts.saved, it) }
            HoldActionKind.HIDE -> data.hideWord(action.word) { showResult(texts.hidden, it) }
            HoldActionKind.DELETE -> data.deleteWord(action.word) { showResult(texts.deleted, it) }
        }
    }

    fun clearNotice() {
        if (notice != null) replaceNotice(null)
    }

    private fun showResult(successText: String, error: WordChangeError?) {
        val texts = getStrings().notices
        val text = when (error) {
            null -> successText
            WordChangeError.DUPLICATE -> texts.duplicate
            WordChangeError.LIST_FULL -> texts.full
            WordChangeError.INVALID_WORD, WordChangeError.STORE_FAILURE -> texts.failed
        }
        replaceNotice(Notice(text, isError = error != null))
        noticeTimer = resources.scheduler.runOnMainThread(resources.assets.theme.timings.noticeMillis, ::clearNotice)
    }

    private fun replaceNotice(newNotice: Notice?) {
        noticeTimer?.cancel()
        notice = newNotice
        onNoticeChanged(newNotice)
    }
}
