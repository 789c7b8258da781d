package manual

import (
	"bytes"
	"fmt"
	"io"
)

// MaxFileSizeBytes is the size limit of a manual: 200 MB.
const MaxFileSizeBytes = 200_000_000

// PDF readers accept the header and the end-of-file marker anywhere within this
// distance of the start and the end of the file.
const markerWindowBytes = 1024

// ValidateFileSize returns ErrInvalid if sizeBytes exceeds MaxFileSizeBytes.
func ValidateFileSize(sizeBytes int64) error {
	if sizeBytes > MaxFileSizeBytes {
		return fmt.Errorf("%w file: larger than the limit of 200 MB (%d bytes)", ErrInvalid, MaxFileSizeBytes)
	}
	return nil
}

// ValidatePDF returns ErrInvalid unless file is within the size limit and has
// the header and the end-of-file marker of a PDF. It does not parse the pages.
func ValidatePDF(file io.ReaderAt, sizeBytes int64) error {
	if err := ValidateFileSize(sizeBytes); err != nil {
		return err
	}

	window := make([]byte, min(sizeBytes, markerWindowBytes))
	if _, err := io.ReadFull(io.NewSectionReader(file, 0, sizeBytes), window); err != nil {
		return fmt.Errorf("read PDF header: %w", err)
	}
	if !bytes.Contains(window, []byte("%PDF-")) {
		return fmt.Errorf("%w file: not a PDF, no %%PDF- header in the first %d bytes", ErrInvalid, markerWindowBytes)
	}

	windowBytes := int64(len(window))
	if _, err := io.ReadFull(io.NewSectionReader(file, sizeBytes-windowBytes, windowBytes), window); err != nil {
		return fmt.Errorf("read PDF trailer: %w", err)
	}
	if !bytes.Contains(window, []byte("%%EOF")) {
		return fmt.Errorf("%w file: truncated PDF, no %%%%EOF marker in the last %d bytes", ErrInvalid, markerWindowBytes)
	}
	return nil
}
