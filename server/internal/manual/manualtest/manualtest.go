// Package manualtest builds fixtures for tests and benchmarks.
package manualtest

import (
	"crypto/sha256"
	"fmt"
	"math/rand/v2"

	"hoistline/server/internal/manual"
)

// DriveModel is the default drive model of NewPublication.
const DriveModel = "HV4-4031"

// NewPublication returns a valid Publication for driveModels, or for DriveModel
// if there are none.
func NewPublication(documentKey, version string, driveModels ...string) manual.Publication {
	if len(driveModels) == 0 {
		driveModels = []string{DriveModel}
	}
	return manual.Publication{
		Metadata: manual.Metadata{
			DocumentKey: documentKey,
			Title:       "Title of " + documentKey,
			Kind:        manual.KindUserManual,
			Version:     version,
		},
		DriveModels: driveModels,
	}
}

// BuildPDF returns sizeBytes pseudo-random bytes, determined by seed, that start
// and end with the markers of a PDF.
func BuildPDF(seed string, sizeBytes int) []byte {
	const header, trailer = "%PDF-1.7\n", "\n%%EOF\n"
	data := make([]byte, sizeBytes)
	// ChaCha8's Read never fails.
	_, _ = rand.NewChaCha8(sha256.Sum256([]byte(seed))).Read(data)
	copy(data, header)
	copy(data[sizeBytes-len(trailer):], trailer)
	return data
}

// ComputeContent returns the size and the hash of data.
func ComputeContent(data []byte) manual.Content {
	return manual.Content{SizeBytes: int64(len(data)), SHA256: fmt.Sprintf("%x", sha256.Sum256(data))}
}
